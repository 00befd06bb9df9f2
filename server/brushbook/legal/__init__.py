"""The privacy policy and the terms of use."""
