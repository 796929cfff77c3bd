"""Music vocabulary shared by the catalogue, sync and the coach."""
