"""Procedural people, equipment and camera defects, shared by all tasks."""
