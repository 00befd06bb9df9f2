import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { renderApp, type RenderedApp } from '../support/renderApp';

defineFeature(loadFeature('test/acceptance/launch.feature'), test => {
  test('A business that is set up opens on its documents after a relaunch', ({
    given,
    when,
    then,
  }) => {
    let app: RenderedApp;

    given('the business is set up', async () => {
      app = await renderApp();
    });

    when('the app is killed and launched again', () => app.relaunch());

    then('the Documents tab is selected', () => {
      expect(screen.getByRole('button', { name: 'Documents' })).toBeSelected();
    });
  });
});
