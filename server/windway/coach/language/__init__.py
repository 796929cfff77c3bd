"""Reading a question: its terms, the notes and durations that it names, and its topic."""
