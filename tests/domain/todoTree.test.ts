import fc from 'fast-check';

import { applyTodoChange } from '@/domain/todos/todoChange';
import { planFolderDeletion } from '@/domain/todos/folderDeletion';
import { findParentViolation, findTreeViolation, getTree } from '@/domain/todos/tree';

import { buildChain, buildFolder, buildTodo, listIds } from '../support/todoBuilders';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

function createTreeArbitrary(buildNode) {
  return fc
    .array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 10 })
    .map((distances) =>
      distances.map((distance, index) =>
        buildNode(String(index), { parentId: index < distance ? null : String(index - distance) }),
      ),
    )
    .filter((nodes) => findTreeViolation(nodes) === null);
}

describe('findParentViolation', () => {
  const tree = getTree([...buildChain(5), buildTodo('root'), buildTodo('leaf', { parentId: 'root' })]);

  test.each([
    [null, '4', null],
    [null, '5', 'tooDeep'],
    ['root', '3', null],
    ['root', '4', 'tooDeep'],
    ['root', 'root', 'cycle'],
    ['1', '3', 'cycle'],
    ['3', null, null],
    ['root', 'unknown', 'missingParent'],
  ])('putting %s under %s gives %s', (id, parentId, expectedViolation) => {
    expect(findParentViolation(tree, id, parentId)).toBe(expectedViolation);
  });

  test('it accepts a move exactly when the resulting tree is valid', () => {
    fc.assert(
      fc.property(createTreeArbitrary(buildTodo), fc.nat(), fc.nat(), (nodes, nodeNumber, parentNumber) => {
        const { id } = nodes[nodeNumber % nodes.length];
        const parentId = nodes[parentNumber % nodes.length].id;
        const movedNodes = nodes.map((node) => (node.id === id ? { ...node, parentId } : node));
        expect(findParentViolation(getTree(nodes), id, parentId) === null).toBe(
          findTreeViolation(movedNodes) === null,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findTreeViolation', () => {
  test.each([
    [null, buildChain(5)],
    [{ id: '6', type: 'tooDeep' }, buildChain(6)],
    [{ id: 'a', type: 'cycle' }, [buildTodo('a', { parentId: 'b' }), buildTodo('b', { parentId: 'a' })]],
    [{ id: 'a', type: 'missingParent' }, [buildTodo('a', { parentId: 'b' })]],
  ])('it reports %j', (expectedViolation, nodes) => {
    expect(findTreeViolation(nodes)).toEqual(expectedViolation);
  });
});

describe('planFolderDeletion', () => {
  const folders = [
    buildFolder('work'),
    buildFolder('clients', { parentId: 'work' }),
    buildFolder('acme', { parentId: 'clients' }),
    buildFolder('home'),
  ];

  function deleteFolder(todos, folderId, mode) {
    const snapshot = { todos, folders };
    const folder = folders.find(({ id }) => id === folderId);
    return applyTodoChange(snapshot, planFolderDeletion(snapshot, folder, mode));
  }

  test.each([
    ['clients', ['clients'], ['work']],
    ['clients', ['clients', 'work'], ['work']],
    ['work', ['work'], []],
    ['work', ['home', 'work'], ['home']],
  ])('moving out of %s takes a todo from %j to %j', (folderId, folderIds, expectedFolderIds) => {
    const { todos } = deleteFolder([buildTodo('call', { folderIds })], folderId, 'move');

    expect(todos[0].folderIds).toEqual(expectedFolderIds);
  });

  test('moving gives the subfolders to the parent', () => {
    expect(deleteFolder([], 'clients', 'move').folders).toContainEqual(
      buildFolder('acme', { parentId: 'work' }),
    );
  });

  test('deleting removes the subfolders', () => {
    expect(listIds(deleteFolder([], 'work', 'delete').folders)).toEqual(['home']);
  });

  test('deleting removes the todos of subfolders and their children', () => {
    const todos = [
      buildTodo('call', { folderIds: ['acme'] }),
      buildTodo('dial', { parentId: 'call' }),
      buildTodo('other'),
    ];

    expect(listIds(deleteFolder(todos, 'work', 'delete').todos)).toEqual(['other']);
  });

  test('deleting keeps a todo that also sits in a surviving folder', () => {
    const { todos } = deleteFolder([buildTodo('call', { folderIds: ['home', 'work'] })], 'work', 'delete');

    expect(todos).toMatchObject([{ id: 'call', folderIds: ['home'] }]);
  });

  test('deleting a parent keeps a child that sits in a surviving folder', () => {
    const todos = [
      buildTodo('call', { folderIds: ['work'] }),
      buildTodo('dial', { parentId: 'call', folderIds: ['home'] }),
    ];

    expect(deleteFolder(todos, 'work', 'delete').todos).toMatchObject([{ id: 'dial', parentId: null }]);
  });

  test('no deletion leaves a dangling reference', () => {
    const folderIdsArbitrary = fc.array(fc.subarray(listIds(folders), { maxLength: 2 }), {
      minLength: 10,
      maxLength: 10,
    });
    const deletionArbitrary = fc.tuple(
      fc.constantFrom(...listIds(folders)),
      fc.constantFrom('move', 'delete'),
    );
    fc.assert(
      fc.property(
        createTreeArbitrary(buildTodo),
        folderIdsArbitrary,
        deletionArbitrary,
        (nodes, links, deletion) => {
          const todos = nodes.map((todo, index) => ({ ...todo, folderIds: links[index] }));
          const result = deleteFolder(todos, ...deletion);
          expect(findTreeViolation(result.todos)).toBeNull();
          expect(findTreeViolation(result.folders)).toBeNull();
          expect(listIds(result.folders)).toEqual(
            expect.arrayContaining(result.todos.flatMap((todo) => todo.folderIds)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
