"""Reading and validating the content editor's YAML manifests."""
