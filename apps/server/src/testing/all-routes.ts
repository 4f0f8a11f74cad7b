import type { TestServer } from './test-server';

export interface Route {
  /** `GET /meters/{id}` */
  name: string;
  method: string;
  path: string;
  isOpen: boolean;
  operation: any;
}

/** From the OpenAPI document, so that a new route is covered without being listed. */
export async function allRoutes(server: Pick<TestServer, 'client'>): Promise<Route[]> {
  const { paths } = (await server.client().get('/openapi.json')).body;
  return Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCase, operation]) => {
      const method = lowerCase.toUpperCase();
      const isOpen = operation.security?.length === 0;
      return { name: `${method} ${path}`, method, path, isOpen, operation };
    }),
  );
}

export const withAnyIds = (path: string) => path.replace(/\{\w+\}/g, 'some-thing');
