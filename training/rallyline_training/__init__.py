"""Training of the four networks that the Rallyline server embeds."""
