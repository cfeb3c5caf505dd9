"""The player detector: a box around each person in a frame."""
