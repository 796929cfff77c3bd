"""The development entry and its stand-ins. Not part of the installed package."""
