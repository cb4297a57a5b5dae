import config from '../../playwright.config.js';

export default {...config, testDir: '.', testMatch: 'retake.js', workers: 1};
