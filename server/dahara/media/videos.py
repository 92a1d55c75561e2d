"""Remuxes a video as MP4 without metadata. Blocking: call it in a thread."""

from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Stream
from PIL import Image

from dahara.media.limits import (
    MAX_PIXELS,
    UnsupportedMediaError,
    check_pixel_count,
    check_video_duration,
    is_storage_failure,
)
from dahara.media.models import MediaKind
from dahara.media.photos import save_thumbnail

# The codecs that both platforms play. iOS refuses FFmpeg's default HEVC tag, hev1.
_TAG_BY_CODEC = {"h264": "avc1", "hevc": "hvc1", "mpeg4": "mp4v"}


def convert_video(source_path: Path, output_path: Path, thumbnail_path: Path) -> None:
    try:
        with _open_video(source_path) as source:
            _check_headers(source)
            _copy_streams(source, output_path)
        with _open_video(output_path) as output:
            first_frame = _decode_first_frame(output)
    except (av.FFmpegError, ValueError) as error:
        if is_storage_failure(error):
            raise
        raise UnsupportedMediaError("file is not a valid MP4 or MOV video") from error
    save_thumbnail(first_frame, thumbnail_path)


def _open_video(path: Path) -> InputContainer:
    # Without a fixed format, FFmpeg would also open images and playlists that name other files.
    return av.open(path, "r", format="mov", options={"max_pixels": MAX_PIXELS})


def _check_headers(source: InputContainer) -> None:
    if not source.streams.video or source.duration is None:
        raise UnsupportedMediaError("file has no video stream or no duration")
    codec = source.streams.video[0].codec_context
    if codec is None or codec.name not in _TAG_BY_CODEC:
        raise UnsupportedMediaError(f"The video codec is not one of {', '.join(_TAG_BY_CODEC)}")
    check_pixel_count(MediaKind.VIDEO, codec.width, codec.height)
    check_video_duration(source.duration / av.time_base)


def _copy_streams(source: InputContainer, output_path: Path) -> None:
    """Copy one video and one audio stream. Tags and data streams, which hold GPS, stay behind."""
    video = source.streams.video[0]
    # faststart puts the index first, so that playback starts before the download ends.
    with av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output:
        video_copy = output.add_stream_from_template(video)
        video_copy.codec_context.codec_tag = _TAG_BY_CODEC[video.codec_context.name]
        copies: dict[int, Stream] = {video.index: video_copy}
        for audio in source.streams.audio[:1]:
            copies[audio.index] = output.add_stream_from_template(audio)
        for packet in source.demux(tuple(copies)):
            # The demuxer ends each stream with an empty packet.
            if packet.dts is None:
                continue
            # The duration in the header is only a claim.
            check_video_duration(float(packet.dts * packet.time_base))
            packet.stream = copies[packet.stream_index]
            output.mux(packet)


def _decode_first_frame(container: InputContainer) -> Image.Image:
    for stream in container.streams.video:
        # A frame can be larger than the size in the header.
        stream.codec_context.options = {"max_pixels": str(MAX_PIXELS)}
        for frame in container.decode(stream):
            return frame.to_image().rotate(frame.rotation, expand=True)
    raise UnsupportedMediaError("file has no decodable frame")
