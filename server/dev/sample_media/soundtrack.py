"""Additive synthesis of a sample video's tones."""

import numpy as np
from numpy.typing import NDArray

from dev.sample_media.script import Script, Tone
from windway.music.notes import get_frequency_hz
from windway.music.types import Family

SAMPLE_RATE_HZ = 44_100
A4_HZ = 442
PEAK_AMPLITUDE = 0.3
ATTACK_SEC = 0.05
RELEASE_SEC = 0.09

HARMONIC_AMPLITUDES: dict[Family, tuple[float, ...]] = {
    "flute": (1, 0.3, 0.1, 0.04),
    "singleReed": (1, 0.15, 0.55, 0.1, 0.25, 0.05, 0.1),
    "doubleReed": (0.6, 0.8, 1, 0.5, 0.3, 0.15, 0.08),
    "brass": (1, 0.8, 0.6, 0.4, 0.25, 0.15, 0.08, 0.04),
}


def synthesize_soundtrack(script: Script, family: Family) -> NDArray[np.float32]:
    """Return mono samples that last exactly `script.duration_sec`."""
    samples = np.zeros(script.duration_sec * SAMPLE_RATE_HZ, np.float32)
    for tone in script.tones:
        tone_samples = _synthesize_tone(tone, HARMONIC_AMPLITUDES[family])
        start_index = round(tone.start_sec * SAMPLE_RATE_HZ)
        samples[start_index : start_index + len(tone_samples)] = tone_samples
    return samples


def _synthesize_tone(tone: Tone, harmonic_amplitudes: tuple[float, ...]) -> NDArray[np.float64]:
    times_sec = np.arange(int(tone.duration_sec * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    phases = 2 * np.pi * get_frequency_hz(tone.sounding_midi, A4_HZ) * times_sec
    wave = np.zeros_like(times_sec)
    for harmonic_number, amplitude in enumerate(harmonic_amplitudes, start=1):
        wave += amplitude * np.sin(harmonic_number * phases)
    envelope = np.interp(
        times_sec, (0, ATTACK_SEC, tone.duration_sec - RELEASE_SEC, tone.duration_sec), (0, 1, 1, 0)
    )
    scaled_wave: NDArray[np.float64] = wave * envelope * PEAK_AMPLITUDE / np.abs(wave).max()
    return scaled_wave
