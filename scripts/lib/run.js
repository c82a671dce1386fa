import { execa } from 'execa';

/** Runs a command in the foreground, and resolves to whether it succeeded. */
export async function run([command, ...args], env) {
  const { failed } = await execa(command, args, {
    env,
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  return !failed;
}
