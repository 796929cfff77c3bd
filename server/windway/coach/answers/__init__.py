"""One module per kind of answer. Each returns an `Answer`."""
