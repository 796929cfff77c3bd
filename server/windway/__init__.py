"""The Windway API server."""
