"""Push and pull of the practice data that devices keep."""
