"""The lesson catalogue: publishing, listing and video delivery."""
