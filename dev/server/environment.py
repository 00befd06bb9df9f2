"""The server's configuration for development, tests and benchmarks."""


def build_environment(database_url: str, smtp_port: int) -> dict[str, str]:
    """Return the server's variables. Rate limits keep their production defaults."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-secret-key-not-for-production",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_port),
        "MAIL_USE_TLS": "false",
        "MAIL_USERNAME": "",
        "MAIL_PASSWORD": "",
        "MAIL_DEFAULT_SENDER": "Brushbook <sign-in@brushbook.example>",
    }
