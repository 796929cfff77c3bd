"""Sign-in with an Apple or Google ID token."""
