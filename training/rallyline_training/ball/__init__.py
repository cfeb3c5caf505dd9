"""The ball detector: ball candidates in a window of gray frames."""
