"""Stand-in for lesson footage: a thumbnail and a short video rendered for each lesson."""
