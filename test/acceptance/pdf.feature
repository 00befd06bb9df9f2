Feature: Sharing a document as a PDF

  Scenario: Check 8: A document with 3 terms clauses is previewed and shared
    Given a quote with 3 terms clauses
    When the painter taps Preview
    And the painter taps Share
    Then the share sheet opens with the PDF
    And the PDF shows the business, customer, service address, items, totals and clauses
