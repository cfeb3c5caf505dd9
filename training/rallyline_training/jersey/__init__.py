"""The jersey reader: the number of the player in one crop."""
