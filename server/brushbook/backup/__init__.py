"""One snapshot and logo per user."""
