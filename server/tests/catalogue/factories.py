"""Small lessons, manifests and media files for the catalogue tests."""

import hashlib
from io import BytesIO

import av
import numpy as np
import yaml
from PIL import Image

EDITOR_KEY = "editor-key-for-the-catalogue-tests"
EDITOR_HEADERS = {"X-Editor-Key": EDITOR_KEY}
AUDIO_SAMPLE_RATE_HZ = 44_100


def create_lesson(order=1, instrument="trumpet", **overrides):
    return {
        "id": f"{instrument}-{order}",
        "instrument": instrument,
        "title": f"Study {order}",
        "level": "beginner",
        "category": "fundamentals",
        "order": order,
        "videoPath": "lesson.mp4",
        "description": "Hold each note steady.",
        "practiceSteps": ["Breathe.", "Play.", "Rest."],
    } | overrides


def write_manifest(path, lessons):
    path.write_text(yaml.safe_dump({"lessons": lessons}, sort_keys=False, allow_unicode=True))
    return path


def write_video(
    path,
    *,
    duration_sec=2,
    video_codec="h264",
    pixel_format="yuv420p",
    size=(64, 36),
    frame_rate=5,
    audio_codec="aac",
    audio_layout="mono",
    rotation_degrees=0,
):
    path.parent.mkdir(parents=True, exist_ok=True)
    with av.open(path, "w", format="mp4", options={"movflags": "+faststart"}) as container:
        video = container.add_stream(video_codec, rate=frame_rate)
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt = pixel_format
        if rotation_degrees:
            video.set_display_rotation(rotation_degrees)
        if audio_codec:
            audio = container.add_stream(audio_codec, rate=AUDIO_SAMPLE_RATE_HZ)
            audio.cctx.layout = audio_layout
            silence = np.zeros((1, duration_sec * AUDIO_SAMPLE_RATE_HZ), np.float32)
            audio_frame = av.AudioFrame.from_ndarray(silence, format="fltp", layout="mono")
            audio_frame.sample_rate, audio_frame.pts = AUDIO_SAMPLE_RATE_HZ, 0
            container.mux(audio.encode(audio_frame) + audio.encode())
        for _ in range(duration_sec * frame_rate):
            container.mux(video.encode(av.VideoFrame.from_image(Image.new("RGB", size, "navy"))))
        container.mux(video.encode())
    return path


def create_image(image_format="JPEG", size=(64, 36)):
    buffer = BytesIO()
    Image.new("RGB", size, "teal").save(buffer, image_format)
    return buffer.getvalue()


def compute_content_key(content, extension):
    return f"{hashlib.sha256(content).hexdigest()}.{extension}"
