"""Encoding of a lesson's sample video as H.264 and AAC in MP4."""

from pathlib import Path

import av
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from dev.sample_media.script import create_script
from dev.sample_media.slides import FRAME_RATE, HEIGHT_PX, WIDTH_PX, render_frames
from dev.sample_media.soundtrack import SAMPLE_RATE_HZ, synthesize_soundtrack
from windway.catalogue.lessons import AuthoredLesson
from windway.music.instruments import InstrumentTable

PIXEL_FORMAT = "yuv420p"
H264_OPTIONS = {"preset": "ultrafast", "crf": "22", "g": str(5 * FRAME_RATE)}
AAC_OPTIONS = {"aac_coder": "fast", "b": "64k"}


def render_video(lesson: AuthoredLesson, instruments: InstrumentTable, output_path: Path) -> None:
    script = create_script(lesson, instruments)
    samples = synthesize_soundtrack(script, instruments.get_instrument(lesson.instrument).family)

    with av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as container:
        video = container.add_stream("h264", rate=FRAME_RATE, options=H264_OPTIONS)
        video.cctx.width, video.cctx.height, video.cctx.pix_fmt = WIDTH_PX, HEIGHT_PX, PIXEL_FORMAT
        # Without these tags players guess the colour space, and the accent differs from the app's.
        video.cctx.colorspace = Colorspace.ITU709
        video.cctx.color_range = ColorRange.MPEG
        video.cctx.color_primaries = ColorPrimaries.BT709
        video.cctx.color_trc = ColorTrc.IEC61966_2_1
        audio = container.add_stream("aac", rate=SAMPLE_RATE_HZ, options=AAC_OPTIONS)
        audio.cctx.layout = "mono"

        previous_image = None
        for frame_index, image in enumerate(render_frames(lesson, script)):
            if image is not previous_image:
                previous_image = image
                frame = av.VideoFrame.from_image(image).reformat(
                    format=PIXEL_FORMAT,
                    dst_colorspace=Colorspace.ITU709,
                    dst_color_range=ColorRange.MPEG,
                )
            frame.pts = frame_index
            container.mux(video.encode(frame))
        container.mux(video.encode())

        audio_frame = av.AudioFrame.from_ndarray(samples[None, :], format="fltp", layout="mono")
        audio_frame.sample_rate = SAMPLE_RATE_HZ
        audio_frame.pts = 0
        container.mux(audio.encode(audio_frame))
        container.mux(audio.encode())
