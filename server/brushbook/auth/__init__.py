"""Sign-in by e-mailed code, sessions and accounts."""
