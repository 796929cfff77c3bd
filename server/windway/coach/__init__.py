"""The coach: replies from a practice guide and the player's own figures, with a daily quota."""
