"""The administration pages under /admin."""
