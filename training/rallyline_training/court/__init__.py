"""The court detector: keypoints and lines of the court and the net."""
