import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderOnboardedApp } from '../../../test/renderApp';
import { SUN_NOTICE } from '../../constants/labels';
import { ARTICLES } from '../../data/articles';

function listArticleButtons() {
  return screen.queryAllByRole('button', { name: /\d min/ });
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search guides'), query);
}

describe('Learn', () => {
  beforeEach(() => renderOnboardedApp({}, '/learn'));

  test('lists every article once', () => {
    expect(listArticleButtons()).toHaveLength(ARTICLES.length);
  });

  test('shows the sun notice', () => {
    expect(screen.getByText(SUN_NOTICE)).toBeOnTheScreen();
  });

  test('filters by section', async () => {
    await pressControl('Ingredients', 'radio');

    expect(screen.getByText('What is in the bottle')).toBeOnTheScreen();
    expect(screen.queryByText('Why swimming fades it')).toBeNull();
  });

  test('searches outside the selected section', async () => {
    await pressControl('Ingredients', 'radio');
    typeQuery('Lemon juice ');

    expect(screen.getByText('1 guide found')).toBeOnTheScreen();
    expect(screen.getByText('Streaks and stained palms')).toBeOnTheScreen();
  });

  test('leads back to every article from a search without results', async () => {
    typeQuery('zebra');
    expect(screen.getByText('No guides found')).toBeOnTheScreen();

    await pressControl('See all guides');
    expect(listArticleButtons()).toHaveLength(ARTICLES.length);
  });

  test('opens an article', async () => {
    await pressControl(/^Start here/);

    expect(screen.getByRole('heading', { name: 'One small sugar' })).toBeOnTheScreen();
  });

  test('is one step back after reading on to the next article', async () => {
    await pressControl(/^Start here/);
    await pressControl(/^Four depths/);
    expect(screen.getByRole('heading', { name: 'The four depths' })).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByLabelText('Search guides')).toBeOnTheScreen();
  });
});

describe('article', () => {
  test('opens by the id that Plan links to', async () => {
    await renderOnboardedApp({}, '/article/big-day');

    expect(screen.getByRole('heading', { name: 'Tanning for a big day' })).toBeOnTheScreen();
  });

  test('leads to Learn from an unknown id', async () => {
    await renderOnboardedApp({}, '/article/unknown');
    await pressControl('See all guides');

    expect(screen.getByLabelText('Search guides')).toBeOnTheScreen();
  });

  test.each(ARTICLES)('$id renders with no Markdown marker left in its text', async ({ id }) => {
    await renderOnboardedApp({}, `/article/${id}`);

    expect(screen.queryAllByText(/[#*|>]/)).toEqual([]);
  });
});
