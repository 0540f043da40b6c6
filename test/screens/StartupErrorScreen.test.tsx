import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { pressButton } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const renderWithOneFailedOpen = async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    await render(<App services={services} />);
};

it('explains that the database did not open', async () => {
    await renderWithOneFailedOpen();

    expect(await screen.findByText("Couldn't open your albums")).toBeOnTheScreen();
});

it('opens the Album List after a successful Retry', async () => {
    await renderWithOneFailedOpen();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
