import { expect, it } from 'vitest';
import { createTestApp } from '../helpers/test-app';
import { createBoard, uploadAttachment } from './boards';

const { app } = await createTestApp();

it('links to the board in the app', async () => {
  const slug = await (await createBoard(app)).publishProject();

  const { body } = await app.inject(`/p/${slug}`);

  expect(body).toContain(`href="dayleaf://p/${slug}"`);
});

it("escapes the owner's text wherever it appears", async () => {
  const { owner, projectId, sheetId, addCard, addElement, publishProject } = await createBoard(app);
  const text = '"><marquee>';
  const columns = ['todo', 'done'].map((id, order) => ({ id, name: text, order }));
  await owner.saveEntity('project', { id: projectId, title: text });
  await owner.saveEntity('sheet', { id: sheetId, title: text, columns });
  for (const kind of ['sticky', 'table', 'mindNode', 'section', 'collection']) {
    const content = { text, color: text, rows: [[text], [text]] };
    const parentId = await addElement(kind, { content, collapsed: true });
    await addElement('mindNode', { parentId, content });
    await addCard({ title: text, tags: [text] }, { parentId });
  }

  const { body } = await app.inject(`/p/${await publishProject()}`);

  expect(body).toContain('&quot;&gt;&lt;marquee&gt;');
  expect(body).not.toContain('<marquee');
});

it('forbids scripts and inline styles', async () => {
  const slug = await (await createBoard(app)).publishProject();

  const policy = (await app.inject(`/p/${slug}`)).headers['content-security-policy'];

  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/unsafe|script-src/);
});

it('keeps its address out of caches, search engines and referrers', async () => {
  const slug = await (await createBoard(app)).publishProject();

  const { headers } = await app.inject(`/p/${slug}`);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
  });
});

it('says that the project is private for an unknown slug', async () => {
  const response = await app.inject('/p/unknown');

  expect(response).toMatchObject({
    statusCode: 404,
    body: expect.stringContaining('<h1>This project is private</h1>'),
  });
});

it('shows the notes of a collapsed section only once it is expanded', async () => {
  const { addElement, publishProject } = await createBoard(app);
  const sectionId = await addElement('section', { collapsed: true });
  await addElement('sticky', { parentId: sectionId, content: { text: 'Tram 28' } });
  const slug = await publishProject();

  expect((await app.inject(`/p/${slug}`)).body).not.toContain('Tram 28');
  expect((await app.inject(`/p/${slug}?expand=${sectionId}`)).body).toContain('Tram 28');
});

it('refuses to render an attachment that is not a drawing', async () => {
  const { owner, addElement, publishProject } = await createBoard(app);
  const attachmentId = await uploadAttachment(owner, '<svg onload="alert(1)"/>');
  await addElement('drawing', { content: { attachmentId } });
  const slug = await publishProject();

  const response = await app.inject(`/public/boards/${slug}/drawings/${attachmentId}`);

  expect(response.statusCode).toBe(422);
});

it.each([
  ['/public/styles/page.css', 'text/css'],
  ['/public/fonts/outfit/files/outfit-latin-400-normal.woff2', 'font/woff2'],
  ['/public/icon.svg', 'image/svg+xml'],
])('serves %s without a session', async (url, contentType) => {
  expect((await app.inject(url)).headers['content-type']).toContain(contentType);
});

it('serves no file from outside an asset directory', async () => {
  const response = await app.inject('/public/fonts/outfit/..%2Fcaveat%2F500.css');

  expect([403, 404]).toContain(response.statusCode);
});
