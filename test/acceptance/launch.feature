Feature: Launching the app

  Scenario: A business that is set up opens on its documents after a relaunch
    Given the business is set up
    When the app is killed and launched again
    Then the Documents tab is selected
