"""The statements behind the pages. They only read."""
