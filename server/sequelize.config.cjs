// sequelize-cli reads the address from the environment, which keeps the password out of `ps`.
module.exports = { use_env_variable: 'DATABASE_URL', dialect: 'postgres' };
