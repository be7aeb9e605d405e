import { render, screen } from '@testing-library/react-native';

import { Button } from './button';

it('reports disabled as false once enabled, which Android needs to accept touches again', () => {
  render(<Button label="Cash" isDisabled />);

  screen.rerender(<Button label="Cash" isDisabled={false} />);

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});
