"""Real photo and video files, as phones produce them."""

from io import BytesIO

import av
import numpy as np
from PIL import ExifTags, Image

LOCATION = "+32.7300+034.9800/"


def build_image(size):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(size=(64, 48)):
    return encode_image(build_image(size))


def build_geotagged_portrait_photo(image_format):
    """Return landscape pixels with a tag that says to rotate them clockwise."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (32.0, 43.0, 48.0)}
    metadata = {"exif": exif.tobytes(), "xmp": f"<x>{LOCATION}</x>".encode(), "comment": LOCATION}
    return encode_image(build_image((128, 64)), image_format, **metadata)


def build_video(duration_s=2, *, codec="libx264", container_format="mp4", rotation=0):
    """Return a geotagged video of one frame per second, with one audio frame."""
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata["location"] = LOCATION
        container.metadata["comment"] = LOCATION
        video = container.add_stream(codec, rate=1, width=128, height=64, pix_fmt="yuv420p")
        video.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=8000, layout="mono")
        for _ in range(duration_s):
            container.mux(video.encode(av.VideoFrame.from_image(build_image((128, 64)))))
        container.mux(video.encode())
        silence = av.AudioFrame.from_ndarray(np.zeros((1, 1024), "float32"), "fltp", "mono")
        silence.sample_rate, silence.pts = 8000, 0
        container.mux([*audio.encode(silence), *audio.encode()])
    return output.getvalue()
