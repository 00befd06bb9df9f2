Feature: From quote to paid

  Scenario: Check 1: a fresh install shows the empty Documents list
    Given the app is freshly installed
    When I skip the business setup
    Then the Documents list says "No documents yet"
    And it offers "New Quote" and "New Invoice"

  Scenario: Check 5: an accepted quote converts to an invoice
    Given an accepted quote with the lines "Paint walls" and "Wall paint"
    When I tap "Convert to invoice"
    Then I see "Invoice INV-0001" with the lines "Paint walls" and "Wall paint"
    And the quote shows "Converted"

  Scenario: Check 6: a draft quote cannot be converted
    Given a draft quote
    Then Convert is offered neither on the screen nor in its menu

  Scenario: Check 7: an overdue invoice is marked paid
    Given a sent invoice that was due yesterday, and one that is due today
    When I choose the "Overdue" filter
    Then only the first invoice is listed, as "Overdue"
    When I open it and mark it paid
    Then it shows "Paid"
