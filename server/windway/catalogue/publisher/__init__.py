"""The client side of publishing: the `windway publish` command."""
