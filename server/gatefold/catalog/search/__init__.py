"""Album search by artist and title."""
