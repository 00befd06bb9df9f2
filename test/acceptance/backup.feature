Feature: Backup and restore

  Scenario: Check 10: Invoicing works in airplane mode, and backup says that it cannot
    Given a signed-in phone in airplane mode
    When the painter creates and previews an invoice
    Then the PDF is shown
    When the painter taps Back up now
    Then the offline message appears

  Scenario: Check 11: A new phone restores everything
    Given device A has backed up documents, presets, terms and business details
    When the painter installs the app on device B, signs in and restores
    Then the same documents appear
    And the same presets, terms and business details appear
