interface ManifestComponent {
  $?: { 'android:name'?: string };
}

/** Adds `additions` and replaces components of the same name, so that a prebuild can be repeated. */
export function upsertComponents<Component extends ManifestComponent>(
  components: Component[] | undefined,
  additions: NoInfer<Component>[],
): Component[] {
  const addedNames = additions.map(({ $ }) => $?.['android:name']);
  const others = (components ?? []).filter(({ $ }) => !addedNames.includes($?.['android:name']));
  return [...others, ...additions];
}
