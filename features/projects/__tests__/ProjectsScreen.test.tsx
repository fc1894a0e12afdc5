import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createEntity } from '@/services/commands/entities';
import { createProject } from '@/services/commands/projects';
import { ProjectHeroCard } from '../components/ProjectHeroCard';
import { ArchivedProjectsScreen } from '../screens/ArchivedProjectsScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';

async function seedProjects(database) {
  const travel = await createEntity(database, 'folder', { name: 'Travel' });
  await createEntity(database, 'folder', { name: 'Europe', parentId: travel.id });
  await createProject(database, { title: 'Lisbon' });
}

async function chooseProjectAction(label) {
  fireEvent.press(await screen.findByLabelText('Options for Lisbon'));
  fireEvent.press(await screen.findByLabelText(label));
}

it('creates a project from a template', async () => {
  await renderScreen(ProjectsScreen);

  fireEvent.press(await screen.findByText('New project'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');
  fireEvent.press(screen.getByLabelText('Trip'));
  fireEvent.press(screen.getByLabelText('Create project'));

  expect(await screen.findByLabelText('Lisbon, 3 sheets · 5 open')).toBeOnTheScreen();
});

it('asks for a title', async () => {
  await renderScreen(ProjectsScreen);

  fireEvent.press(await screen.findByText('New project'));
  fireEvent.press(screen.getByLabelText('Create project'));

  expect(await screen.findByText('Give the project a title.')).toBeOnTheScreen();
});

it('creates a folder', async () => {
  await renderScreen(ProjectsScreen);

  fireEvent.press(screen.getByLabelText('New folder'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  fireEvent.press(screen.getByLabelText('Create folder'));

  expect(await screen.findByLabelText('Work, 0 projects')).toBeOnTheScreen();
});

it('moves a project into a nested folder', async () => {
  await renderScreen(ProjectsScreen, { seedDatabase: seedProjects });

  await chooseProjectAction('Move to folder');
  fireEvent.press(await screen.findByLabelText('Europe'));

  expect(await screen.findByLabelText('Travel, 1 project')).toBeOnTheScreen();
});

it('does not offer a folder its own descendants as a destination', async () => {
  await renderScreen(ProjectsScreen, { seedDatabase: seedProjects });

  fireEvent(await screen.findByText('Travel'), 'longPress');
  fireEvent.press(screen.getByLabelText('Move to folder'));

  expect(await screen.findByRole('radio')).toHaveAccessibleName('Projects');
});

it('restores a deleted project with Undo', async () => {
  await renderScreen(ProjectsScreen, { seedDatabase: seedProjects });
  await chooseProjectAction('Delete project');
  await screen.findByText('0 projects');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

it('counts an archived project under Archived', async () => {
  await renderScreen(ProjectsScreen, { seedDatabase: seedProjects });

  await chooseProjectAction('Archive project');

  expect(await screen.findByLabelText('Archived, 1 project')).toBeOnTheScreen();
});

it('unarchives a project', async () => {
  await renderScreen(ArchivedProjectsScreen, {
    seedDatabase: (database) =>
      createProject(database, { title: 'Lisbon', archivedAt: '2027-01-01T00:00:00.000Z' }),
  });

  await chooseProjectAction('Unarchive project');

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

it('shows the most recently opened project in the hero card', async () => {
  await renderScreen(ProjectHeroCard, {
    seedDatabase: async (database) => {
      await createProject(database, {
        title: 'Lisbon',
        templateName: 'trip',
        lastOpenedAt: '2027-01-02T00:00:00.000Z',
      });
      await createProject(database, { title: 'Garden', lastOpenedAt: '2027-01-01T00:00:00.000Z' });
    },
  });

  expect(await screen.findByLabelText('Continue Lisbon, 0 of 5')).toBeOnTheScreen();
});
