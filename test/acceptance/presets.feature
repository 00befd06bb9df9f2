Feature: Presets

  Scenario: Check 3: A preset's labor is priced at the labor rate
    Given the labor rate in Rates is 60
    When the "Ceilings" preset is added to a new quote
    Then its labor lines are priced at 60

  Scenario: Check 4: A duplicated preset changes without its original
    Given the built-in "Cabinets" preset is duplicated
    When the copy is renamed "Vanity" and one of its items is changed
    Then "Vanity" appears in the list with the changed item
    And the original is unchanged
