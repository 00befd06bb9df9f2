Feature: The free limit

  Scenario: Check 9: a purchase lifts the free limit
    Given a free user with 5 documents
    When I start a new quote
    Then the paywall appears with the store's price
    When I subscribe
    Then I can save the new quote as "Q-0006"
