"""Events that tell connected devices to pull or to recheck the entitlement."""
