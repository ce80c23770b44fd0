// Testing Library's queries also traverse covered screens, which is too slow for polling.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance, ReactTestRendererJSON } from 'react-test-renderer';

import type { ElementQuery, ScreenElement } from './screen-driver';

type TreeNode = ReactTestInstance | ReactTestRendererJSON;

function isHost(node: TreeNode) {
  return typeof node.type === 'string';
}

function isHidden({ props }: TreeNode) {
  return props['aria-hidden'] || StyleSheet.flatten(props.style)?.display === 'none';
}

function matchesQuery({ props }: TreeNode, query: ElementQuery) {
  if (typeof query === 'string') return props.testID === query;
  if ('role' in query) return (props.role ?? props.accessibilityRole) === query.role;
  return props.testID !== undefined && query.test(props.testID);
}

/** Returns the host elements and strings under `roots` in tree order, without the subtrees that `isSkipped`. */
function flattenTree(roots, isSkipped: (node: TreeNode) => boolean) {
  const nodes = [];
  function visitNode(node) {
    if (isHost(node) && isSkipped(node)) return;
    if (isHost(node) || typeof node === 'string') nodes.push(node);
    node.children?.forEach(visitNode);
  }
  roots.forEach(visitNode);
  return nodes;
}

function describeHost(node: ReactTestRendererJSON): ScreenElement {
  const { props } = node;
  const subtree = flattenTree([node], () => false);
  const hosts = subtree.filter(isHost);
  const text = subtree.filter((child) => typeof child === 'string').join('');
  return {
    testId: props.testID ?? '',
    text,
    label: props['aria-label'] ?? props.accessibilityLabel ?? text,
    isDisabled: Boolean(props['aria-disabled'] ?? props.accessibilityState?.disabled),
    colors: hosts.flatMap((host) => StyleSheet.flatten(host.props.style)?.backgroundColor ?? []),
    paths: hosts.flatMap((host) => host.props.d ?? []),
  };
}

let cachedHosts: ReactTestRendererJSON[] | null = null;

/** Call after each commit. Most polls see no commit since the last one. */
export function clearHostCache() {
  cachedHosts = null;
}

export function readHosts(query: ElementQuery) {
  cachedHosts ??= flattenTree([screen.toJSON() ?? []].flat(), isHidden).filter(isHost);
  return cachedHosts.filter((node) => matchesQuery(node, query)).map(describeHost);
}

export function listVisibleHosts(): ReactTestInstance[] {
  return flattenTree([screen.UNSAFE_root], isHidden).filter(isHost);
}

export function getHostByTestId(testId: string) {
  const matches = listVisibleHosts().filter((node) => matchesQuery(node, testId));
  if (matches.length === 1) return matches[0];
  const visibleIds = readHosts(/./).map((element) => element.testId);
  throw new Error(
    `Found ${matches.length} elements with test id "${testId}" among: ${visibleIds.join(', ')}`,
  );
}

/** Returns the host elements from `node` up to the root. */
export function listHostAncestors(node: ReactTestInstance) {
  const ancestors: ReactTestInstance[] = [];
  for (let ancestor = node; ancestor; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors.filter(isHost);
}
