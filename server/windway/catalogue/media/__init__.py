"""Lesson videos and thumbnails: validation, storage and delivery."""
