"""The premium entitlement of an account."""
