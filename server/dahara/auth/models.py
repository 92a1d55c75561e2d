from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dahara.core.clock import get_now
from dahara.core.models import Base, Entity


class SignInCode(Entity):
    """One requested code; the rate limits count these rows. It holds only HMACs."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "destination_digest", "created_at"),
        Index(None, "address_digest", "created_at"),
    )

    # Null after a failed delivery, which counts against the client address alone.
    destination_digest: Mapped[str | None]
    address_digest: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class TokenFamily(Entity):
    """The successive refresh tokens of one sign-in. Deleting the row revokes every token."""

    __tablename__ = "token_families"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    current_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    previous_token_id: Mapped[UUID | None]
    rotated_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


class SuspendedDestination(Base):
    """The HMAC of the e-mail address or phone number of an account deleted while suspended."""

    __tablename__ = "suspended_destinations"

    destination_digest: Mapped[str] = mapped_column(primary_key=True)
    suspended_at: Mapped[datetime]
    deleted_at: Mapped[datetime] = mapped_column(default=get_now)
