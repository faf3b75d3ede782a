// Both parsers return sorted Kotlin signatures: `name(parameter: Type): ReturnType`.

const KOTLIN_TYPE_BY_JAVA_PRIMITIVE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function convertJavaType(javaType: string): string {
  if (javaType.startsWith('@Nullable ')) {
    return `${javaType.replace('@Nullable ', '')}?`;
  }
  return KOTLIN_TYPE_BY_JAVA_PRIMITIVE[javaType] ?? javaType;
}

function convertJavaParameter(parameter: string): string {
  const separatorIndex = parameter.lastIndexOf(' ');
  const javaType = parameter.slice(0, separatorIndex);
  return `${parameter.slice(separatorIndex + 1)}: ${convertJavaType(javaType)}`;
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

export function parseAbstractMethods(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)]
    .map(([, returnType, name, parameterList]) => {
      const parameters =
        splitParameters(parameterList).map(convertJavaParameter);
      return `${name}(${parameters.join(', ')}): ${convertJavaType(
        returnType,
      )}`;
    })
    .sort();
}

export function parseOverrides(kotlinSource: string): string[] {
  // An expression body without a declared return type is left out: its type is inferred.
  const pattern = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+)| \{)/g;
  return [...kotlinSource.matchAll(pattern)]
    .map(
      ([, name, parameterList, returnType = 'Unit']) =>
        `${name}(${splitParameters(parameterList).join(', ')}): ${returnType}`,
    )
    .sort();
}
