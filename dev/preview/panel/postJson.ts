export async function postJson<Reply>(path: string, body: object): Promise<Reply> {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = (await response.json()) as Reply & { message?: string };
  if (!response.ok) throw new Error(reply.message);
  return reply;
}
