"""Sign-in with a one-time code sent by email."""
