Feature: Writing a document

  Scenario: Check 2: A quote adds up its lines and tax
    Given the business has a tax rate of 8%
    When the painter starts a quote
    And adds a taxable Labor line of 10 at 50
    And adds a taxable Paint line of 3 at 40
    Then the subtotal is $620.00, the tax $49.60 and the total $669.60

  Scenario: Check 12: An issued quote keeps its wording of a clause
    Given a quote with a library clause was marked sent
    When the painter changes that clause in the Terms tab
    And reopens the quote
    Then the quote has the original wording
