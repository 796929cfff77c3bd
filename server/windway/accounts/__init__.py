"""Accounts, their device sessions and the bearer token."""
