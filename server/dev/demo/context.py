"""What a `seed_<area>(demo)` function works with."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.settings import Settings
from dahara.media.attachments import set_item_media
from dahara.media.models import Media, MediaKind
from dahara.media.paths import get_media_path, get_thumbnail_url
from dahara.media.photos import convert_photo
from dahara.media.service import generate_media_url
from dahara.users.models import User
from dev.data_directory import find_data_path
from dev.demo.illustrations import draw_illustration


@dataclass
class Demo:
    """`session` is one transaction for all areas; `users` has the keys of `users.DEMO_USERS`."""

    session: AsyncSession
    settings: Settings
    users: dict[str, User] = field(default_factory=dict)

    async def store_photo(self, name: str, *, uploader: User, draws: bool = False) -> str | None:
        """Return the URL of a new, unattached upload of DATA_DIR/photos/`name`.jpg.

        Without that file, return a drawing if `draws`, and None otherwise.
        """
        source_path = find_data_path(f"photos/{name}.jpg")
        if source_path is None and not draws:
            return None
        url = generate_media_url(MediaKind.PHOTO)
        size_bytes = self._write_photo(url, name=name, source_path=source_path)
        self.session.add(
            Media(url=url, uploader_id=uploader.id, kind=MediaKind.PHOTO, size_bytes=size_bytes)
        )
        await self.session.flush()
        return url

    async def attach_photos(
        self, names: Sequence[str], *, item_id: UUID, uploader: User, draws: bool = False
    ) -> list[str]:
        """Store `names` as the files of `item_id` and return the URLs of those that exist."""
        stored_urls = [await self.store_photo(n, uploader=uploader, draws=draws) for n in names]
        urls = [url for url in stored_urls if url]
        await set_item_media(self.session, item_id=item_id, uploader_id=uploader.id, urls=urls)
        return urls

    async def attach_photo(
        self, name: str, *, item_id: UUID, uploader: User, draws: bool = False
    ) -> str | None:
        urls = await self.attach_photos([name], item_id=item_id, uploader=uploader, draws=draws)
        return urls[0] if urls else None

    def _write_photo(self, url: str, *, name: str, source_path: Path | None) -> int:
        path = get_media_path(self.settings, url)
        thumbnail_path = get_media_path(self.settings, get_thumbnail_url(url))
        with TemporaryDirectory() as directory:
            if source_path is None:
                source_path = Path(directory, "drawing.jpg")
                draw_illustration(name).save(source_path, quality=95)
            convert_photo(source_path, path, thumbnail_path)
        return path.stat().st_size + thumbnail_path.stat().st_size
